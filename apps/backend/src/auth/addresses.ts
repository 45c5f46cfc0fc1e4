const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Removes the "+tag" of a subaddress, which reaches the same mailbox. */
export function removeSubaddress(email: string): string {
  return email.replace(/\+[^@]*@/, '@');
}

/** Returns the /64 prefix of an IPv6 address, because one client can use every address in it. */
export function getClientNetwork(ipAddress: string): string {
  const isIpv4 = ipAddress.includes('.');
  if (isIpv4) return ipAddress;

  const [leadingGroups = [], trailingGroups = []] = ipAddress
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array.from(
    { length: IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length },
    () => '0',
  );
  const groups = [...leadingGroups, ...zeroGroups, ...trailingGroups];
  return `${groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}
