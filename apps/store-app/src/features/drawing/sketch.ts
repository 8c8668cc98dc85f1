import {
  type Design,
  limitOpenings,
  type QuoteLine,
  type Series,
  singlePane,
} from '@windoor/domain';
import { newId } from '@/data';
import type { PickedPhoto } from '@/platform/photos';

const STARTING_SIZE_MM = 1500;

/** A quote line in the making, with the changes to its photos. */
export interface Sketch extends QuoteLine {
  newPhotos: PickedPhoto[];
  removedKeys: string[];
}

export const sketchOf = ({ id, qty, room, design }: QuoteLine): Sketch => ({
  id,
  qty,
  room,
  design,
  newPhotos: [],
  removedKeys: [],
});

/** Moves a design to a series, keeping whatever that series can also make. */
export const inSeries = (design: Design, series: Series): Design => ({
  ...limitOpenings(design, series.openings),
  seriesId: series.id,
  colour: series.colours.includes(design.colour) ? design.colour : (series.colours[0] ?? ''),
  optionIds: design.optionIds.filter((id) => series.options.some((option) => option.id === id)),
});

/** The windows of one flat usually match, so a new one takes the finish of the one before it. */
export function blankSketch(series: Series, previous?: Design): Sketch {
  const design: Design = {
    ...singlePane(STARTING_SIZE_MM, STARTING_SIZE_MM),
    id: newId(),
    kind: 'window',
    seriesId: series.id,
    colour: previous?.colour ?? '',
    optionIds: series.options
      .filter(({ id, active }) => active && previous?.optionIds.includes(id))
      .map(({ id }) => id),
  };
  return sketchOf({ id: newId(), qty: 1, room: '', design: inSeries(design, series) });
}
