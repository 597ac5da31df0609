export const SCAN_LIMITS = {
  timeoutMs: 90_000,
  previewTimeoutMs: 30_000,
  maxHeapMegabytes: 512,
  /** Fits the 108-megapixel sensors of phones. */
  maxInputPixelCount: 120_000_000,
  maxTextLayerPageCount: 10,
  maxOcrPageCount: 3,
  maxAnalysisSidePx: 2200,
  maxOcrPixelCount: 6_000_000,
  maxXmlBytes: 2_000_000,
};

/** The longer side of each derived image. */
export const PREVIEW_SIZES = { thumbnailPx: 480, pagePx: 2000 };
