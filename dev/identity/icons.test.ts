import sharp from 'sharp';

/** The diameter of the centred circle that holds all that is drawn, as a share of the side. */
async function drawnShare(file) {
  const { data, info } = await sharp(file)
    .resize(256)
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const half = info.width / 2;
  return data.reduce((widest, alpha, at) => {
    const out = Math.hypot((at % info.width) - half, at / info.width - half) / half;
    return alpha > 8 ? Math.max(widest, out) : widest;
  }, 0);
}

test.each(['adaptive-icon', 'monochrome-icon'])(
  "%s fills Android's safe zone and stays inside it",
  async (name) => {
    const share = await drawnShare(`assets/${name}.png`);
    expect(share).toBeGreaterThan(48 / 108);
    expect(share).toBeLessThan(66 / 108);
  },
);

test('the store icon is 1024 square, with no alpha channel', async () => {
  expect(await sharp('assets/icon.png').metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
