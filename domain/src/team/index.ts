export * from './crew';
export * from './invitations';
