import {SERVER_URL} from '../../../env';

const TEST_PAGE = /^https?:\/\/[^/]+(?=\/sandbox\/skrill\/)/;

/**
 * Where this device opens a checkout. The sandbox's test page is on our own
 * server, which the device may know by another name than the server does.
 */
export const checkoutAddress = ({url}) => url.replace(TEST_PAGE, SERVER_URL);
