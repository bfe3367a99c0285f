export * from './addresses';
export * from './crew';
export * from './invitations';
export * from './leaving';
export * from './roster';
