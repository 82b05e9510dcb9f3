import { expect, test } from 'vitest';
import { readServerAddress } from '../../lib/server-address';

test.each([
  [' Soegaarden.example.dk ', 'https://soegaarden.example.dk'],
  ['https://soegaarden.example.dk/p/123/home', 'https://soegaarden.example.dk'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['mette@example.dk', undefined],
  ['min ejendom', undefined],
])('the server "%s" is %s', (typed, value) => expect(readServerAddress(typed).value).toBe(value));
