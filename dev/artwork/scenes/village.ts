import {
  ARMS_UP,
  box,
  disc,
  figure,
  fir,
  house,
  indoors,
  linden,
  line,
  outdoors,
  paint,
  person,
  shape,
} from './shapes';

const { bark, blue, cream, gold, grass, night, orange, red, sand, sky, stone, violet, wood } =
  paint;

const cone = figure(
  shape('M-13 0l10-38h6l10 38z', orange),
  box(-8, -22, 16, 6, cream),
  box(-17, -2, 34, 5, night, 2),
);
const trumpet = figure(
  line('M0 0h22M6 0v6h12v-6', gold, 2.5),
  shape('M18 0l14-8v16z', gold),
  box(-15, -16, 19, 7, night, 2),
);
const bunting =
  line('M0 84H400', cream, 2) +
  Array.from({ length: 4 }, (_, run) =>
    [red, gold, blue, violet]
      .map((color, flag) => shape(`M${run * 100 + flag * 25} 84h22l-11 22z`, color))
      .join(''),
  ).join('');

export const village = {
  jura: [
    outdoors(grass),
    shape('M130 300Q260 250 215 205h10Q310 250 220 300z', sand),
    house(215, 206, 0.55),
    house(165, 204, 0.42),
    fir(40, 250, 1.7),
    fir(82, 232, 1.2),
    fir(330, 222),
    fir(364, 246, 1.5),
  ],
  square: [
    outdoors(sand),
    house(52, 215, 1.1),
    house(128, 202, 0.8),
    house(335, 215, 1.2),
    linden(215, 250, 1.55),
    line('M175 244h80M182 244v16M248 244v16', wood, 6),
    person(violet)(105, 272, 0.8),
    person(red)(135, 272, 0.6),
  ],
  playground: [
    outdoors(grass),
    line('M40 260l28-135l28 135M160 260l28-135l28 135M68 125h120', wood, 7),
    line('M114 128v92M142 128v92', night, 2),
    box(106, 218, 44, 7, red, 3),
    line('M250 260V160h30v100M250 190h30M250 215h30M250 240h30', blue, 5),
    line('M282 164c40 10 35 90 90 92', gold, 11),
    shape('M240 158l25-32l25 32z', red),
  ],
  roadworks: [
    outdoors(grass),
    house(60, 200, 0.7),
    box(0, 215, 400, 85, stone),
    line('M135 255v-90M265 255v-90', night, 6),
    box(110, 175, 180, 28, cream, 3),
    ...[115, 160, 205, 250].map((x) => shape(`M${x} 203l14-28h22l-14 28z`, red)),
    disc(135, 160, 10, gold),
    disc(265, 160, 10, gold),
    cone(70, 268, 1.2),
    cone(330, 262, 1.1),
  ],
  band: [
    outdoors(sand),
    bunting,
    ...[60, 150, 240, 330].map(
      (x) => person(red, 'M-10-50l22 8l8-14')(x, 268, 1.6) + trumpet(x + 9, 169, 1.6),
    ),
  ],
  festival: [
    outdoors(grass),
    bunting,
    box(110, 170, 180, 66, cream),
    shape('M95 174l105-58l105 58z', red),
    shape('M165 174l35-58l35 58z', cream),
    shape('M172 236l28-58l28 58z', bark),
    person(blue, ARMS_UP)(60, 270),
    person(gold)(125, 278, 0.8),
    person(violet, ARMS_UP)(330, 272),
  ],
  hike: [
    outdoors(grass),
    line('M-10 285Q200 240 410 258', sand, 30),
    fir(36, 232, 1.8),
    line('M325 245V135', stone, 5),
    shape('M305 140h52l11 9l-11 9h-52zM345 163h-52l-11 9l11 9h52z', gold),
    box(110, 188, 24, 38, orange, 8),
    person(red)(142, 268, 1.45),
    box(190, 186, 22, 35, violet, 8),
    person(blue)(220, 260, 1.35),
    line('M164 218l10 48M241 214l10 44', bark, 3),
  ],
  gymnastics: [
    indoors(sky),
    line('M30 222V50M100 222V50M30 70h70M30 100h70M30 130h70M30 160h70M30 190h70', wood, 5),
    box(60, 250, 300, 16, blue, 8),
    ...[red, violet, orange].map((shirt, place) =>
      person(shirt, ARMS_UP)(115 + place * 95, 254, 1.7),
    ),
  ],
};
