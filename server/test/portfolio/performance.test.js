import {describeCosts} from './costs.cases.js';
import {shareServer} from './support.js';

shareServer();
describeCosts();
