import { box, disc, figure, fir, indoors, line, outdoors, paint, shape } from './shapes';

const {
  bark,
  blue,
  cream,
  gold,
  grass,
  haze,
  leaf,
  meadow,
  night,
  orange,
  red,
  sand,
  sky,
  violet,
  wood,
} = paint;

const plant = figure(
  line('M0-25v-45M0-25l-17-35M0-25l17-35', leaf, 9),
  shape('M-17-28h34l-5 28h-24z', red),
);
const wheel = figure(
  disc(0, 0, 44, night),
  disc(0, 0, 36, cream),
  line('M-36 0h72M0-36v72M-25-25l50 50M25-25l-50 50', haze, 1.5),
);
const jar = figure(
  box(-32, -78, 64, 78, orange, 14),
  box(-28, -90, 56, 15, bark, 4),
  box(-32, -56, 64, 36, cream),
  shape('M0-50l10 6v12l-10 6l-10-6v-12z', gold),
);
const carrot = figure(
  line('M0-60v-22M0-60l-10-18M0-60l10-18', leaf, 5),
  shape('M-11-56q11-12 22 0L0 10z', orange),
);

export const things = {
  cat: [
    indoors(sky),
    plant(60, 245, 1.3),
    line('M240 250q75 0 58-70', orange, 18),
    shape('M140 260q-5-120 60-120t60 120z', orange),
    shape('M178 260q-5-85 22-85t22 85z', cream),
    shape('M155 110l3-58l38 30h8l38-30l3 58z', orange),
    disc(200, 120, 48, orange),
    disc(182, 115, 6, night),
    disc(218, 115, 6, night),
    shape('M193 130h14l-7 8z', red),
    line(
      'M188 143q8 5 12-5q4 10 12 5M170 132l-32-4M170 139l-30 7M230 132l32-4M230 139l30 7',
      bark,
      2,
    ),
    line('M188 80v12M200 78v18M212 80v12', wood, 4),
  ],
  bicycle: [
    outdoors(sand),
    wheel(120, 225),
    wheel(280, 225),
    line('M120 225l50-62h88l-66 62zM192 225l-28-80M280 225l-30-100', red, 8),
    line('M148 142h34M250 125l-24-8', night, 10),
    disc(192, 225, 11, night),
    disc(252, 118, 6, gold),
  ],
  table: [
    indoors(haze),
    line('M105 170l-12 92M295 170l12 92', bark, 12),
    box(95, 160, 210, 20, bark),
    box(70, 148, 260, 15, wood, 5),
    plant(160, 148),
    shape('M210 128h60q-5 20-30 20t-30-20z', cream),
  ],
  sofa: [
    indoors(cream),
    box(165, 40, 70, 52, sky, 4),
    disc(212, 60, 9, gold),
    line('M90 235v22M310 235v22', bark, 9),
    box(80, 122, 240, 100, leaf, 22),
    box(80, 190, 240, 48, meadow, 10),
    box(55, 165, 40, 75, paint.fir, 16),
    box(305, 165, 40, 75, paint.fir, 16),
    box(108, 148, 48, 44, gold, 10),
  ],
  sledge: [
    box(0, 0, 400, 300, sky),
    shape('M0 150Q160 110 400 180V300H0z', '#FFF'),
    fir(50, 155, 1.6),
    fir(345, 178, 1.9),
    line('M125 198v46M245 198v46', bark, 9),
    line('M80 248h205c55 0 55-62 12-58', wood, 10),
    box(85, 184, 215, 14, wood, 6),
    line('M320 205q50 30 25 65', red, 3),
  ],
  books: [
    indoors(sky),
    plant(335, 250, 1.4),
    ...[blue, red, leaf, gold, violet].map((cover, level) =>
      figure(box(0, 0, 170, 31, cover, 5), box(16, 6, 154, 19, cream, 3))(
        85 + (level % 2) * 16,
        228 - level * 32,
      ),
    ),
  ],
  honey: [
    outdoors(grass),
    box(0, 245, 400, 55, wood),
    jar(95, 255, 1.1),
    jar(305, 255, 1.1),
    jar(200, 268, 1.6),
  ],
  vegetables: [
    outdoors(grass),
    disc(135, 170, 40, leaf),
    disc(135, 170, 25, grass),
    carrot(195, 195, 1.1),
    carrot(220, 200, 1.1),
    disc(256, 180, 21, red),
    disc(290, 183, 19, red),
    line('M250 160h12M285 165h10', leaf, 5),
    box(90, 192, 220, 72, bark),
    ...[190, 217, 244].map((y) => box(84, y, 232, 22, wood, 3)),
  ],
};
