import { expect, it } from 'vitest';
import { mayConnect } from './ranges';

it.each([
  ...['0.0.0.0', '0.1.2.3', '10.0.0.1', '100.64.0.1', '100.127.255.255', '127.0.0.1', '127.255.0.9'],
  ...['169.254.0.1', '168.63.129.16', '172.16.0.0', '172.31.255.255', '192.0.0.8', '192.168.1.1'],
  ...['198.18.0.1', '224.0.0.1', '240.0.0.1', '255.255.255.255'],
  ...['::', '::1', 'fc00::1', 'fd12::1', 'fe80::1', 'fe80::1%eth0', 'fec0::1', 'ff02::1'],
  ...[
    '::ffff:127.0.0.1',
    '::ffff:a00:1',
    '::7f00:1',
    '64:ff9b::a00:1',
    '64:ff9b:1::1',
    '2002:a00:1::',
    '2001::1',
  ],
])('refuses %s', (address) => {
  expect(mayConnect([], 'host.example', address)).toBe(false);
});

it.each([
  ...['9.255.255.255', '11.0.0.0', '100.128.0.0', '172.15.255.255', '172.32.0.0', '192.169.0.1'],
  ...['2600::1', '2a00::1', '::ffff:11.0.0.1', '64:ff9b::b00:1'],
])('allows %s', (address) => {
  expect(mayConnect([], 'host.example', address)).toBe(true);
});

it.each([
  ['model.lan', 'Model.LAN.', '10.0.0.5', true],
  ['model.lan', 'other.model.lan', '10.0.0.5', false],
  ['10.0.0.5', 'model.lan', '10.0.0.5', true],
  ['10.0.0.5', 'model.lan', '::ffff:10.0.0.5', true],
  ['10.0.0.5', 'model.lan', '10.0.0.50', false],
  ['10.0.0.0/24', 'model.lan', '10.0.0.255', true],
  ['10.0.0.0/24', 'model.lan', '10.0.1.0', false],
  ['10.0.0.0/24', 'model.lan', 'fd00::1', false],
  ['fd00::/8', 'model.lan', 'fd12::1', true],
  ['[::1]', 'localhost', '0:0:0:0:0:0:0:1', true],
])('with %s listed, %s at %s is allowed: %s', (entry, host, address, allowed) => {
  expect(mayConnect([entry], host, address)).toBe(allowed);
});
