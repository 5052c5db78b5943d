import { lighter } from '../colour';
import {
  type Art,
  box,
  CENTRE,
  line,
  paired,
  placed,
  rect,
  series,
  shape,
  stamp,
  times,
  vertical,
  wash,
} from '../svg';
import { pottedPlant, workstation } from './furniture';
import {
  flooring,
  panelling,
  pendant,
  pictureWindow,
  type Room,
  vignette,
  walls,
} from './shell';

export const officeFloor = (room: Room): Art => [
  walls(room),
  pictureWindow(room, 170, 860),
  [330, 600, 870].map(x => [
    line(`M${x - 70} 80v100M${x + 70} 80v100`, '#262830', 2),
    rect(x - 100, 180, 200, 12, '#262830'),
    rect(x - 98, 192, 196, 5, '#fffbe8'),
    room.furnished ? placed(x, 700, workstation(room.decor)) : '',
  ]),
  placed(1080, 680, pottedPlant()),
  vignette(),
];

export const shopFloor = (room: Room): Art => {
  const { decor, furnished, random } = room;
  const goods = (y: number): Art =>
    times(7, index => {
      const height = random.integer(30, 60);
      return rect(
        190 + index * 62,
        y - height,
        42,
        height,
        random.pick([decor.fabric, decor.accent, '#f6efe2']),
        6,
      );
    });
  return [
    walls(room),
    panelling(150, 500, decor.wood),
    pictureWindow(room, 690, 370),
    [270, 370, 470].map(y => [
      rect(170, y, 460, 10, '#fff3da'),
      furnished ? goods(y) : '',
    ]),
    rect(
      480,
      530,
      380,
      150,
      vertical(lighter(decor.fabric, 0.1), decor.fabric),
      10,
    ),
    rect(468, 516, 404, 18, '#f6f3ee', 5),
    [580, 760].map(x => pendant(x, 170)),
    vignette(),
  ];
};

export const storageHall = ({ random }: Room): Art => {
  const cartons = series(9, index =>
    box(
      12 + (index % 3) * 72,
      -14 - Math.floor(index / 3) * 130,
      62,
      -random.integer(50, 96),
    ),
  );
  const rack = stamp([
    shape(cartons, '#cf9c5e'),
    line(cartons, '#8f6436', 2),
    line('M0-8h230M0-138h230M0-268h230', '#f07f2a', 12),
    line('M0 10V-400M230 10V-400', '#27549c', 11),
  ]);
  return [
    wash(vertical('#39414f', ['#c4cad2', 0.4])),
    line(
      series(40, index => `M${index * 30 + 15} 0V590`),
      '#0a0b1c18',
      3,
    ),
    flooring('#aab2bb'),
    rect(490, 350, 220, 240, vertical('#9fd2f5', '#fff1d2')),
    line(
      box(490, 350, 220, 240) +
        series(6, index => `M490 ${358 + index * 10}h220`),
      '#48505e',
      8,
    ),
    paired(
      [
        line(
          `M0 200H600M0 150L600 30${series(5, index => `M${index * 120} 200l60 ${-62 - index * 24}l60 ${62 + index * 24}`)}`,
          '#2a303c',
          7,
        ),
        line('M500 592L330 900', '#ffc832', 8),
        placed(310, 616, rack, 0.66),
        placed(50, 700, rack, 1.08),
        pendant(450, 220),
      ],
      CENTRE,
    ),
    vignette(),
  ];
};
