export * from './crew';
export * from './invitations';
export * from './leaving';
