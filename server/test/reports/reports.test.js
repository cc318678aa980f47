import {shareServer} from '../portfolio/support.js';
import {describeExports} from './exports.cases.js';
import {describeLimits} from './limits.cases.js';
import {describeSample} from './sample.cases.js';
import {describeStatement} from './statement.cases.js';
import {describeTax} from './tax.cases.js';

shareServer();
describeExports();
describeLimits();
describeSample();
// These two move the clock on.
describeStatement();
describeTax();
