import ipaddr from 'ipaddr.js';

/** Identifies a client for rate limits. One IPv6 subscriber controls a whole /64 network. */
export function toClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
