import type { Area } from '../core/area';
import { publicLink } from './postPage';
import { publicPages } from './publicPages';
import { websiteFeed, websiteLinks } from './websiteFeed';

export const websiteArea: Area = {
  endpoints: [websiteLinks, websiteFeed, publicLink, publicPages],
  jobs: [],
};
