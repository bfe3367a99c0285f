import { startScratchServer } from '../../../server/dev/scratch-server';
import { failuresOnDemand } from './failing-reader';

const { aroundReader, door } = failuresOnDemand();
const { url } = await startScratchServer({ aroundReader, extraRoutes: door });
console.log(`Listening on ${url}`);
