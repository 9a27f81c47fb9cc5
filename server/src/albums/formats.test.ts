import { describe, expect, it } from 'vitest';
import { describeFormats, getRpm } from './formats.ts';

function createFormat(name: string, descriptions: string[], qty = 1) {
  return { name, qty, descriptions, text: '' };
}

describe('getRpm', () => {
  it.each([
    ['Vinyl', ['LP', '45 RPM'], 45],
    ['Vinyl', ['7"', '33 ⅓ RPM'], 33.33],
    ['Vinyl', ['LP'], 33.33],
    ['Vinyl', ['7"'], 45],
    ['Vinyl', ['12"'], null],
    ['Shellac', ['10"'], 78],
    ['CD', ['Album'], null],
  ])('reads %s %j as %j', (name, descriptions, expected) => {
    expect(getRpm([createFormat(name, descriptions)])).toBe(expected);
  });
});

describe('describeFormats', () => {
  it('lists each medium with its count', () => {
    const formats = [createFormat('Vinyl', ['LP'], 2), createFormat('CD', [])];
    expect(describeFormats(formats)).toBe('2×Vinyl, LP + CD');
  });
});
