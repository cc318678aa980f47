import {normalizeIP} from '@fastify/rate-limit';

/**
 * Where a request came from. One IPv6 customer has a whole /64 of addresses,
 * and a connection that has been reset has none.
 */
export const networkOf = ({ip}) => (ip ? normalizeIP(ip) : 'unknown');
