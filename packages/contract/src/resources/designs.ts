import { DESIGN_KINDS, MAX_PANES, OPENINGS, SLIDES, SWINGS, whyNotGeometry } from '@windoor/domain';
import { z } from 'zod';
import { distinct, id, name } from '../fields';
import { report } from '../issues';

export const pane = z.object({
  x: z.int(),
  y: z.int(),
  w: z.int(),
  h: z.int(),
  opening: z.enum(OPENINGS),
  swing: z.enum(SWINGS).optional(),
  slide: z.enum(SLIDES).optional(),
});

export const design = z.object({
  id,
  kind: z.enum(DESIGN_KINDS),
  widthMm: z.int(),
  heightMm: z.int(),
  panes: z.array(pane),
  seriesId: id,
  colour: z.string(),
  optionIds: z.array(id),
});

export const designInput = design
  .extend({
    kind: design.shape.kind.optional(),
    panes: z.array(pane).max(MAX_PANES),
    colour: name,
    optionIds: z
      .array(id)
      .max(50)
      .superRefine(distinct((optionId) => optionId))
      .optional(),
  })
  .superRefine((geometry, context) => report(context, whyNotGeometry(geometry)));
