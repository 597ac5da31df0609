import { z } from 'zod';

const feedSourceSchema = z
  .string()
  .refine(
    (source) => !source.includes('://') || (/^https?:/i.test(source) && URL.canParse(source)),
    'Expected an http(s) URL or a file path',
  )
  .optional();

export const mapSettings = {
  STATIONS_FEED: feedSourceSchema,
  STATION_NAMES_FEED: feedSourceSchema,
  CHARGE_POINTS_FEED: feedSourceSchema,
  CHARGE_POINT_STATUS_FEED: feedSourceSchema,
};
