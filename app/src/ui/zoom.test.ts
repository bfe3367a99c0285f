import { FITTED, gripOf, moved, zoomed } from './zoom';

const box = { width: 300, height: 400 };
const fingers = (...xs) => gripOf(xs.map((pageX) => ({ pageX, pageY: 0 })));

test('spreading two fingers to twice the distance doubles the picture', () => {
  expect(moved(FITTED, fingers(100, 200), fingers(50, 250), box)).toEqual({ scale: 2, x: 0, y: 0 });
});

test('a picture cannot be dragged out of its box, and zooming out brings it home', () => {
  const dragged = moved(zoomed(FITTED, 2, box), fingers(0), fingers(900), box);
  expect(dragged.x).toBe(150);
  expect(zoomed(dragged, 0.1, box)).toEqual(FITTED);
});

test('a second finger landing moves nothing', () => {
  const zoom = zoomed(FITTED, 2, box);
  expect(moved(zoom, fingers(0), fingers(0, 200), box)).toBe(zoom);
});
