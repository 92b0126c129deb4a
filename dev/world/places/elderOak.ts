import { faded, INK, LAMPLIGHT, SHADOW } from '../drawing/colour';
import { type Drawing, type Figure, stand } from '../drawing/figure';
import { ellipse, pointedArch } from '../drawing/shapes';
import { line, oval, reversed } from '../maths/lines';
import { randomFor } from '../maths/random';
import { foliage } from '../nature/trees';

const TRUNK =
  'M-112 26Q-48 4-42-50Q-40-104-126-150L-104-170Q-50-146-22-122L-16-200H22L26-126Q66-146 104-176L126-152' +
  'Q44-104 44-54Q48 2 118 22Q70 30 40 16Q44 36 60 48Q20 42 2 22Q-20 44-56 46Q-38 30-38 16Q-70 32-112 26Z';
const BOUGHS = line([
  0, -318, -84, -292, 88, -290, -156, -240, 160, -236, -44, -250, 52, -244, -196, -178, 198, -174,
  -112, -186, 116, -184, 0, -196,
]);
const LANTERNS = line([-176, -104, -96, -96, 104, -100, 184, -98]);

export function elderOak(): Figure[] {
  const random = randomFor('elder oak');
  const oak: Drawing = (pen) => {
    pen.fill(ellipse(30, 6, 220, 70), SHADOW);
    pen.rounded(TRUNK, '#96683F', 'M24 60Q4-40 20-200', () =>
      pen.stroke(
        'M-60 14Q-24-30-32-96M-14-60Q-8-100-6-150M30 6Q20-50 38-104',
        faded(INK, 0.45),
        2,
        [40, 9],
      ),
    );
    pen.solid(pointedArch(-4, 14, 28, 54), pen.gradient(-40, 14, [INK, '#E89A38']));
    for (const { x, y } of LANTERNS) {
      pen.stroke(`M${x} ${y}v-50`);
      pen.glow({ x, y }, 40, LAMPLIGHT, 0.9);
      pen.solid(ellipse(x, y, 6, 8), LAMPLIGHT);
    }
    for (const { x, y } of BOUGHS) {
      const clumps = [...reversed(oval(x, y, 42, 22, 6)), { x, y: y - 8 }];
      foliage(random, clumps, 31, random.pick(['#F7C838', '#F2B52E', '#FAD750']))(pen);
    }
  };
  return [stand(oak, 0, 30)];
}
