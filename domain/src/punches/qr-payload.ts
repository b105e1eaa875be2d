/** The two parts of `companyId.token`, or null for any other QR code. */
export function readQrPayload(payload: string): { companyId: string; token: string } | null {
  const [, companyId, token] = /^([\w-]+)\.([\w-]{16,})$/.exec(payload.trim()) ?? [];
  return companyId && token ? { companyId, token } : null;
}
