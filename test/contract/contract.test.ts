import { describe } from 'vitest';

import { defineContract } from './contract';
import { startFakeTarget, startServerTarget, startTwoProcessTarget } from './target';

describe('fake API', () => defineContract(startFakeTarget));
describe('server', () => defineContract(startServerTarget));
describe('two server processes', () => defineContract(startTwoProcessTarget));
