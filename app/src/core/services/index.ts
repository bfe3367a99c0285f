export { ApiError, failureCode, type FailureCode } from '../api';
export {
  DiskError,
  type KeptPhoto,
  type PhotoProblem,
  type Problem,
  type ProjectView,
  type RefusedEntry,
  type Shelf,
} from '../store';
export { faultOf, type EnginePorts, type EngineState, type Fault, type Outcome, type Workspace } from '../sync';
export * from './account-hooks';
export * from './endpoint-hooks';
export * from './project-hooks';
export * from './services';
