import { z } from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?([^\s/:?#@]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;
const ON_THIS_NETWORK = /^(localhost|.+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)$/i;

/** An address as people type it. Without a scheme it is HTTPS, unless it can only be on the local network. */
export const serverAddressSchema = z.string().transform((input, context) => {
  const [, scheme, host, port = '', path = ''] = ADDRESS.exec(input.trim()) ?? [];
  if (!host) {
    context.issues.push({ code: 'custom', message: 'Enter an address such as https://fleet.example.com.', input });
    return z.NEVER;
  }
  const origin = `${scheme ?? (ON_THIS_NETWORK.test(host) ? 'http' : 'https')}://${host}${port}`;
  return origin.toLowerCase() + path.replace(/\/+$/, '');
});
