import {shareServer} from '../accounts/support.js';
import {describeIdentityRecords} from '../identity/records.cases.js';
import {describeHeaders} from './access/headers.cases.js';
import {LIMITS, describeLimits} from './access/limits.cases.js';
import {describeLogs} from './access/logs.cases.js';
import {describeMetrics} from './access/metrics.cases.js';
import {describeOwnership} from './access/ownership.cases.js';
import {describeRecords} from './access/records.cases.js';
import {describeRepeats} from './access/repeats.cases.js';
import {describeRevocation} from './access/revocation.cases.js';
import {describeRoles} from './access/roles.cases.js';
import {describeSignIn} from './access/signIn.cases.js';

// The tests stand where the proxy would.
shareServer({TRUST_PROXY: '127.0.0.1', ...LIMITS});

describeMetrics();
describeSignIn();
describeRoles();
describeOwnership();
describeRecords();
describeRepeats();
describeRevocation();
describeHeaders();
describeLogs();
describeIdentityRecords();
describeLimits();
