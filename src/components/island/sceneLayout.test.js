import { getFrameStyle, getScreenCrop, getSlotFrame } from './sceneLayout';

test('moves the canvas up by a negative offsetY', () => {
  expect(getScreenCrop({ width: 390, height: 844 }, -36)).toEqual({
    top: 36,
    height: 844,
  });
});

test('crops a short screen equally at the top and bottom', () => {
  expect(getScreenCrop({ width: 195, height: 322 }, 0)).toEqual({
    top: 100,
    height: 644,
  });
});

test('stands a sprite on its slot', () => {
  const { left, top } = getSlotFrame(8);

  expect(left).toBe(61);
  expect(top).toBeCloseTo(414.04);
});

test('positions a frame relative to the crop', () => {
  const style = getFrameStyle(
    { left: 195, width: 39, top: 300, height: 100 },
    { top: 200, height: 400 },
  );

  expect(style).toMatchObject({
    left: '50%',
    width: '10%',
    top: '25%',
    height: '25%',
  });
});
