import { oval, radial } from './svg';

const hex = (channel: number): string =>
  Math.round(channel).toString(16).padStart(2, '0');

const blend = (
  a: string,
  b: string,
  combine: (a: number, b: number) => number,
): string =>
  [1, 3, 5].reduce((colour, at) => {
    const channel = (of: string): number => parseInt(of.slice(at, at + 2), 16);
    return colour + hex(combine(channel(a), channel(b)));
  }, '#');

/** Colours are `#rrggbb`, and amounts run from 0 to 1. */
export const mix = (from: string, to: string, amount: number): string =>
  blend(from, to, (a, b) => a + (b - a) * amount);

export const multiply = (colour: string, by: string): string =>
  blend(colour, by, (a, b) => (a * b) / 255);

export const lighter = (colour: string, amount: number): string =>
  mix(colour, '#ffffff', amount);

/** Shadows lean to blue, since mixing in black looks muddy. */
export const darker = (colour: string, amount: number): string =>
  mix(colour, '#0a0b1c', amount);

export const alpha = (colour: string, opacity: number): string =>
  colour + hex(opacity * 255);

/** A soft pool of light or shadow, without the cost of a blur filter. */
export const glow = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  colour: string,
  strength: number,
): string =>
  oval(
    x,
    y,
    rx,
    ry,
    radial(
      alpha(colour, strength),
      [alpha(colour, strength * 0.35), 0.45],
      alpha(colour, 0),
    ),
  );

export const shadow = (x: number, y: number, rx: number, ry: number): string =>
  oval(x, y, rx, ry, radial('#05050caa', ['#05050c77', 0.6], '#05050c00'));
