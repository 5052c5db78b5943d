import { darker } from '../colour';
import {
  type Art,
  disc,
  line,
  radial,
  ring,
  shape,
  stamp,
  times,
  turned,
  vertical,
} from '../svg';
import { type Car, TRIM } from './car';

/** A wheel of radius 100 about the origin. */
export const wheel = ({ profile, rim, spokes }: Car): Art => {
  const edge = profile.rugged ? 65 : 74;
  const spoke = stamp(
    spokes > 6
      ? [
          shape(`M-6 8L-4 ${edge}h8L6 8z`, rim),
          shape(`M2 8V${edge}h3L7 8z`, darker(rim, 0.4)),
        ]
      : [
          shape(
            `M-10 8L-8 30-17 ${edge - 2}h9L0 36 8 ${edge - 2}h9L8 30 10 8z`,
            rim,
          ),
          line(
            `M10 10L8 30 17 ${edge - 2}M0 36-8 ${edge - 2}`,
            darker(rim, 0.45),
            2,
          ),
        ],
  );
  return stamp([
    disc(0, 0, 100, radial(['#0c0d11', 0.68], ['#2b2e36', 0.86], '#111217')),
    ring(0, 0, 91, '#00000055', 1.5),
    disc(0, 0, edge, '#07080b'),
    ring(0, 0, 38, '#3c404a', 24),
    line(
      'M40-22A46 46 0 0 1 40 22',
      profile.height < 140 ? '#e5322d' : '#20232b',
      19,
    ),
    times(spokes, index => turned(14 + (index * 360) / spokes, spoke)),
    ring(0, 0, edge, vertical(darker(rim, 0.4), rim), 5),
    disc(0, 0, 17, rim),
    disc(0, 0, 9, TRIM),
  ]);
};
