type Point = readonly [x: number, y: number];
type Curve = readonly [from: Point, control: Point, control: Point, to: Point];

const BASE: Point = [50, 72];
const TIP: Point = [53, 4];

// Each side runs from the lobe to the tip. A linden leaf is lopsided: its left lobe hangs lower.
const LEFT: Curve = [
  [28, 83],
  [-8, 72],
  [6, 30],
  [36, 18],
];
const RIGHT: Curve = [
  [72, 78],
  [102, 68],
  [90, 34],
  [66, 21],
];
const TEETH = 10;
const TOOTH_HEIGHT = 0.045;
const CENTRE: Point = [50, 50];

function pointOn([a, b, c, d]: Curve, t: number, lift = 0): string {
  const s = 1 - t;
  const along = (axis: 0 | 1) => {
    const value =
      s ** 3 * a[axis] + 3 * s * s * t * b[axis] + 3 * s * t * t * c[axis] + t ** 3 * d[axis];
    return (value + (value - CENTRE[axis]) * lift).toFixed(2);
  };
  return `${along(0)} ${along(1)}`;
}

/** Follows a curve in saw teeth that lean towards the tip. */
function toothed(curve: Curve): string {
  const teeth = Array.from({ length: TEETH }, (_, tooth) => {
    const end = (tooth + 1) / TEETH;
    const flank = pointOn(curve, (tooth + 0.5) / TEETH, TOOTH_HEIGHT);
    return `Q${flank} ${pointOn(curve, end + 0.008, TOOTH_HEIGHT)} L${pointOn(curve, end)}`;
  });
  return teeth.join(' ');
}

const BLADE = `
  <path d="M${BASE} Q42 86 ${LEFT[0]} ${toothed(LEFT)} Q48 13 ${TIP}Z"/>
  <path d="M${BASE} Q59 81 ${RIGHT[0]} ${toothed(RIGHT)} Q56 15 ${TIP}Z"/>`;

const VEINS = `
  <path d="M48.7 73 Q48.6 44 52 18 Q50.6 44 51.3 73Z" stroke-width="0.4" fill="#000"/>
  <path d="M50 69 Q36 62 21 66 M50 69 Q63 60 78 62 M50 59 Q38 48 21 46 M50 56 Q61 46 77 44
    M50 44 Q43 35 33 31 M50.4 41 Q57 33 65 31" stroke-width="1.4" fill="none"/>`;

/** The mark in one colour, centred in a square of 100 and filling the given share of it. */
export function leaf(color: string, share: number): string {
  return `
    <mask id="leaf">
      <g transform="translate(50 50) scale(${share}) rotate(18) translate(-49 -51)" stroke-linecap="round" stroke-linejoin="round">
        <g fill="#fff" stroke="#fff" stroke-width="0.6">${BLADE}</g>
        <g stroke="#000">${VEINS}</g>
        <path d="M50 73 Q50 88 57 97" fill="none" stroke="#fff" stroke-width="3"/>
      </g>
    </mask>
    <rect width="100" height="100" fill="${color}" mask="url(#leaf)"/>`;
}
