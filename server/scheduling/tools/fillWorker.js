import { parentPort, workerData } from 'node:worker_threads';

import { proposeAssignments } from '../../../domain/scheduling/tools/fill.js';

parentPort.postMessage(proposeAssignments(workerData));
