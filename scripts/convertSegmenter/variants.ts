import type { ConversionOptions } from '@/scripts/convertSegmenter/convertModel';

/** The tensor names below are only valid for this file. assets/models/README.md says where to find it. */
export const SOURCE_SHA256 = '309c8469258dda742793dce0ebea8e6dd393174f89934733ecc8b14c76f4ddd8';

/**
 * The logits of graph output 2 before they are upsampled, at half the input's edge. Stopping there drops the last
 * decoder stage, which takes half of the network's time.
 */
export const APP_SEGMENTER: ConversionOptions = { inputName: 'input.1', inputEdge: 224, outputName: '1857' };

/** The probabilities of graph output 0, as rembg runs the network. */
export const BASELINE_SEGMENTER: ConversionOptions = {
  inputName: 'input.1',
  inputEdge: 320,
  outputName: '1959',
};
