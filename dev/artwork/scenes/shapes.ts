// Every scene is drawn on a canvas of 400 by 300.

export const paint = {
  sky: '#CFE8F7',
  haze: '#A5C8D6',
  grass: '#9CCB7A',
  meadow: '#74B266',
  leaf: '#4E9A5B',
  fir: '#2F6B50',
  cream: '#FFF6E5',
  sand: '#EAD9BC',
  wood: '#B9804F',
  bark: '#74492F',
  red: '#D9513F',
  orange: '#EE9445',
  gold: '#F7C948',
  blue: '#4A7FC1',
  violet: '#8B6BD9',
  stone: '#8D93A3',
  night: '#2B2A4C',
  skin: '#F2C29B',
};

export const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const box = (x: number, y: number, w: number, h: number, fill: string, round = 0): string =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${round}" fill="${fill}"/>`;

type Figure = (x: number, y: number, scale?: number) => string;

/** Parts drawn around the point on which they stand, to be placed anywhere. */
export function figure(...parts: string[]): Figure {
  return (x, y, scale = 1) =>
    `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;
}

export const fir = figure(
  box(-2, -8, 4, 8, paint.bark),
  shape('M0-54l12 22h-5l11 25h-36l11-25h-5z', paint.fir),
);

export const linden = figure(
  shape('M-9 0l4-60h10l4 60z', paint.bark),
  disc(-30, -66, 28, paint.fir),
  disc(30, -66, 28, paint.fir),
  disc(0, -88, 40, paint.leaf),
  disc(-14, -100, 18, paint.meadow),
);

export const house = figure(
  box(-32, -52, 64, 52, paint.cream),
  shape('M-40-50l18-32h44l18 32z', paint.red),
  box(-7, -24, 14, 24, paint.bark, 2),
  box(-24, -40, 11, 13, paint.blue),
  box(13, -40, 11, 13, paint.blue),
);

export function person(shirt: string, arms = 'M-15-30l5-20h20l5 20'): Figure {
  return figure(
    line('M-7-3l3-26M7-3l-3-26', paint.night, 7),
    line(arms, shirt, 6),
    box(-10, -55, 20, 30, shirt, 6),
    disc(0, -67, 9, paint.bark),
    disc(0, -64, 8, paint.skin),
  );
}

export const ARMS_UP = 'M-22-70l12 20h20l12-20';

const cloud = figure(
  box(-30, -12, 60, 14, '#FFF', 7),
  disc(-6, -13, 12, '#FFF'),
  disc(11, -10, 9, '#FFF'),
);

export function outdoors(ground: string): string {
  return [
    box(0, 0, 400, 300, paint.sky),
    disc(330, 58, 22, paint.gold),
    cloud(70, 62),
    cloud(250, 46, 0.7),
    shape('M0 140Q70 85 170 120T400 105V300H0z', paint.haze),
    shape('M0 160Q120 190 230 150T400 155V300H0z', paint.meadow),
    shape('M0 205Q200 180 400 205V300H0z', ground),
  ].join('');
}

export function indoors(wall: string): string {
  return box(0, 0, 400, 300, wall) + box(0, 222, 400, 8, '#FFF') + box(0, 230, 400, 70, paint.sand);
}
