import { expect, test } from 'vitest';
import { serverAddressSchema } from '@/utils/server-address';

test.each([
  [' Fleet.Example.com/ ', 'https://fleet.example.com'],
  ['HTTPS://fleet.example.com:8443/Log//', 'https://fleet.example.com:8443/Log'],
  ['http://fleet.example.com', 'http://fleet.example.com'],
  ['192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['yard-pc.local:4000', 'http://yard-pc.local:4000'],
  ['10.example.com', 'https://10.example.com'],
])('%j is the address %s', (typed, address) => {
  expect(serverAddressSchema.parse(typed)).toBe(address);
});

test.each(['', 'fleet example.com', 'ftp://example.com', 'sam@example.com', 'https://'])(
  '%j is refused with an example',
  (typed) => {
    expect(serverAddressSchema.safeParse(typed).error.issues[0].message).toContain('such as https://');
  },
);
