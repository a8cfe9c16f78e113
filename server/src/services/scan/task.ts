import sharp from 'sharp';
import { loadAgeModel } from './age';
import { createAnalyser } from './analyser';
import { loadHuman } from './runtime';

// The cache would keep photos in memory after their scan, and one worker is meant to use one core.
sharp.cache(false);
sharp.concurrency(1);

// A stranger's file reaches no decoder but these three.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** What each worker thread runs. */
export default createAnalyser(await loadHuman(), await loadAgeModel());
