/** Three numbers, as the stores take them: 2.1.0. */
export function isVersion(text: string): boolean {
  return /^\d+\.\d+\.\d+$/.test(text);
}

export function isOlderVersion(version: string, than: string): boolean {
  const others = than.split('.');
  const differences = version.split('.').map((part, at) => Number(part) - Number(others[at]));
  return (differences.find(Boolean) ?? 0) < 0;
}
