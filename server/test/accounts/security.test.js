import {describeDevices} from './devices.cases.js';
import {describeSecondFactor} from './secondFactor.cases.js';
import {shareServer} from './support.js';
import {describeWaysBack} from './waysBack.cases.js';

shareServer();

describeSecondFactor();
describeDevices();
describeWaysBack();
