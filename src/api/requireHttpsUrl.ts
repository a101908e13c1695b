export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is ${apiUrl}`);
  }
  return apiUrl.replace(/\/+$/, '');
}
