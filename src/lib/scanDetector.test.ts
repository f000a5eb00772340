import { createScanDetector } from './scanDetector';

/** Types each part at 10 ms per character, after a pause of one second. */
function splitTypedParts(...parts) {
  const detector = createScanDetector();
  let text = '';
  let nowMs = 0;
  for (const part of parts) {
    nowMs += 1000;
    for (const character of part) detector.recordText((text += character), (nowMs += 10));
  }
  return detector.splitText();
}

test('a long burst of characters is a barcode', () => {
  expect(splitTypedParts('3760000000123')).toEqual({ typedText: '', barcode: '3760000000123' });
});

test('text typed before a scan is not part of the barcode', () => {
  expect(splitTypedParts('1', '2', '3760000000123')).toEqual({
    typedText: '12',
    barcode: '3760000000123',
  });
});

test('a quantity typed quickly is not a barcode', () => {
  expect(splitTypedParts('1200')).toEqual({ typedText: '1200', barcode: null });
});

test('a scan that replaces selected text is the whole barcode', () => {
  const detector = createScanDetector();
  detector.recordText('mug', 0);

  detector.recordText('3760000000123', 1000);

  expect(detector.splitText()).toEqual({ typedText: '', barcode: '3760000000123' });
});
