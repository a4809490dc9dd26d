import { z } from 'zod';
import { createIssueParams } from '../validationMessage';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
export const MAX_FEEDBACK_LENGTH = 1000;

export const feedbackSchema = z.object({
  /** 0 until the user has picked a rating. */
  stars: z.number().refine(stars => stars > 0, {
    params: createIssueParams('reception.feedback.starsRequired'),
  }),
  text: z.string().trim().max(MAX_FEEDBACK_LENGTH),
});
