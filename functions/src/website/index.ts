import type { Area } from '../core/area';
import { publicPages } from './publicPages';
import { websiteFeed, websiteLinks } from './websiteFeed';

export const websiteArea: Area = { endpoints: [websiteLinks, websiteFeed, publicPages], jobs: [] };
