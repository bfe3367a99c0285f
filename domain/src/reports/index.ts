export * from './corrections';
export * from './file-names';
export * from './report';
export * from './scope';
export * from './template';
