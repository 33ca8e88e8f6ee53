import type { Area } from '../core/area';
import { websiteFeed, websiteLinks } from './websiteFeed';

export const websiteArea: Area = { endpoints: [websiteLinks, websiteFeed], jobs: [] };
