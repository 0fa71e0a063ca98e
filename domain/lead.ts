import { z } from 'zod';
import {
  daySchema,
  emailSchema,
  filterParam,
  idSchema,
  pageQuerySchema,
  requiredText,
  text,
  timestampSchema,
} from './fields';
import { LIMITS } from './limits';
import { vehicleStatusSchema, vehicleSummarySchema } from './vehicle';

export const LEAD_STATUSES = [
  'new',
  'contacted',
  'qualified',
  'won',
  'lost',
] as const;
export const leadStatusSchema = z.enum(LEAD_STATUSES);
export type LeadStatus = z.infer<typeof leadStatusSchema>;

const leadFieldsSchema = z.object({
  buyerName: requiredText("Enter the buyer's name"),
  buyerPhone: text().nullable(),
  buyerEmail: emailSchema.nullable(),
  message: text(LIMITS.leadMessage),
  source: text(),
  vehicleId: idSchema.nullable(),
  status: leadStatusSchema,
  assigneeId: idSchema.nullable(),
  followUpOn: daySchema.nullable(),
});

export const leadChangesSchema = leadFieldsSchema.partial();
export type LeadChanges = z.infer<typeof leadChangesSchema>;

export const newLeadSchema = leadChangesSchema.extend({
  buyerName: leadFieldsSchema.shape.buyerName,
});
export type NewLead = z.infer<typeof newLeadSchema>;

export const leadSchema = leadFieldsSchema.extend({
  id: idSchema,
  dealershipId: idSchema,
  vehicle: vehicleSummarySchema.nullable(),
  /** The car that the buyer named, as they named it. */
  wantedVehicle: z.string().nullable(),
  tradeIn: z.string().nullable(),
  assigneeName: z.string().nullable(),
  /** Since when the buyer has been waiting for an answer. */
  waitingSince: timestampSchema.nullable(),
  erasedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Lead = z.infer<typeof leadSchema>;

/** A lead as lists carry it; its message is cut to a preview. */
export const leadSummarySchema = leadSchema
  .omit({
    dealershipId: true,
    vehicle: true,
    wantedVehicle: true,
    tradeIn: true,
  })
  .extend({
    vehicleTitle: z.string().nullable(),
    vehicleStatus: vehicleStatusSchema.nullable(),
  });
export type LeadSummary = z.infer<typeof leadSummarySchema>;

export const leadQuerySchema = pageQuerySchema.extend({
  status: filterParam(leadStatusSchema),
  vehicleId: filterParam(idSchema),
  q: text(LIMITS.searchLength).optional(),
  mine: filterParam(z.stringbool()),
  due: filterParam(z.stringbool()),
});
export type LeadQuery = z.infer<typeof leadQuerySchema>;

export const leadCountsSchema = z.record(leadStatusSchema, z.int());
export type LeadCounts = z.infer<typeof leadCountsSchema>;

const LOGGED_BY_STAFF = ['call', 'email', 'text', 'note'] as const;

export const newActivitySchema = z
  .object({ type: z.enum(LOGGED_BY_STAFF), text: text(LIMITS.note).optional() })
  .refine(activity => activity.type !== 'note' || activity.text, {
    path: ['text'],
    message: 'Write the note first',
  });
export type NewActivity = z.infer<typeof newActivitySchema>;

export const leadActivitySchema = z.object({
  id: idSchema,
  leadId: idSchema,
  type: z.enum([...LOGGED_BY_STAFF, 'created', 'status', 'inquiry']),
  text: z.string(),
  fromStatus: leadStatusSchema.nullable(),
  toStatus: leadStatusSchema.nullable(),
  /** Null for what the buyer did. */
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
  at: timestampSchema,
});
export type LeadActivity = z.infer<typeof leadActivitySchema>;
