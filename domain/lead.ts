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
import { isPhone } from './leadBuyer';
import { LIMITS } from './limits';
import {
  vehicleStatusSchema,
  vehicleSummarySchema,
  vehicleTitle,
} from './vehicle';

export const OPEN_STATUSES = ['new', 'contacted', 'qualified'] as const;
export const LEAD_STATUSES = [...OPEN_STATUSES, 'won', 'lost'] as const;
export const leadStatusSchema = z.enum(LEAD_STATUSES);
export type LeadStatus = z.infer<typeof leadStatusSchema>;

export const isOpen = (status: LeadStatus) =>
  OPEN_STATUSES.some(open => open === status);

/** A field that a form may leave blank. */
const orBlank = (schema: z.ZodType<string, string>) =>
  z
    .string()
    .nullable()
    .transform(value => value?.trim() || null)
    .pipe(schema.nullable());

const phoneSchema = text().refine(isPhone, 'Enter the whole phone number');

/** What people enter about a buyer and their request. */
export const leadDetailsSchema = z.object({
  buyerName: requiredText("Enter the buyer's name"),
  buyerPhone: orBlank(phoneSchema),
  buyerEmail: orBlank(emailSchema),
  message: text(LIMITS.leadMessage),
  source: text(),
  vehicleId: idSchema.nullable(),
});

export const leadChangesSchema = leadDetailsSchema
  .extend({
    status: leadStatusSchema,
    assigneeId: idSchema.nullable(),
    followUpOn: daySchema.nullable(),
  })
  .partial();
export type LeadChanges = z.infer<typeof leadChangesSchema>;

export const newLeadSchema = leadChangesSchema.extend({
  buyerName: leadDetailsSchema.shape.buyerName,
});
export type NewLead = z.infer<typeof newLeadSchema>;

const savedLeadSchema = z.object({
  id: idSchema,
  buyerName: z.string(),
  buyerPhone: z.string().nullable(),
  buyerEmail: z.string().nullable(),
  message: z.string(),
  source: z.string(),
  vehicleId: idSchema.nullable(),
  status: leadStatusSchema,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  followUpOn: daySchema.nullable(),
  /** Since when the buyer has been waiting for an answer. */
  waitingSince: timestampSchema.nullable(),
  /** When the buyer last wrote. Lists run by it, latest first. */
  inquiredAt: timestampSchema,
  erasedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const leadSchema = savedLeadSchema.extend({
  dealershipId: idSchema,
  vehicle: vehicleSummarySchema.nullable(),
  /** The car that the buyer named, as they named it. */
  wantedVehicle: z.string().nullable(),
  tradeIn: z.string().nullable(),
  /** The inquiry's other lines, such as "Appointment: Saturday". */
  details: z.string().nullable(),
});
export type Lead = z.infer<typeof leadSchema>;

export const PREVIEW_LENGTH = 200;

/** A lead as lists carry it; its message is cut to a preview. */
export const leadSummarySchema = savedLeadSchema.extend({
  /** The car on the lot, or else the one that the buyer named. */
  vehicleTitle: z.string().nullable(),
  vehicleStatus: vehicleStatusSchema.nullable(),
});
export type LeadSummary = z.infer<typeof leadSummarySchema>;

export const summarizeLead = (lead: Lead): LeadSummary => ({
  ...savedLeadSchema.parse(lead),
  message: [...lead.message].slice(0, PREVIEW_LENGTH).join(''),
  vehicleTitle: lead.vehicle ? vehicleTitle(lead.vehicle) : lead.wantedVehicle,
  vehicleStatus: lead.vehicle?.status ?? null,
});

export const leadFilterSchema = z.object({
  vehicleId: filterParam(idSchema),
  /** Only the caller's own leads. */
  mine: filterParam(z.stringbool()),
  /** Only leads to follow up today or earlier. */
  due: filterParam(z.stringbool()),
});
export type LeadFilter = z.infer<typeof leadFilterSchema>;

export const leadQuerySchema = pageQuerySchema.extend({
  ...leadFilterSchema.shape,
  status: filterParam(leadStatusSchema),
  q: text(LIMITS.searchLength).optional(),
});
export type LeadQuery = z.infer<typeof leadQuerySchema>;

export const leadCountsSchema = z.record(leadStatusSchema, z.int());
export type LeadCounts = z.infer<typeof leadCountsSchema>;

/** Someone who may be given a lead. */
export const assigneeSchema = z.object({ id: idSchema, name: z.string() });
export type Assignee = z.infer<typeof assigneeSchema>;

export const leadIdsSchema = z.object({ leadIds: z.array(idSchema) });
export type LeadIds = z.infer<typeof leadIdsSchema>;

export const CONTACT_WAYS = ['call', 'text', 'email'] as const;
export type ContactWay = (typeof CONTACT_WAYS)[number];

export const newActivitySchema = z
  .object({
    type: z.enum([...CONTACT_WAYS, 'note']),
    text: text(LIMITS.note).optional(),
  })
  .refine(activity => activity.type !== 'note' || activity.text, {
    path: ['text'],
    message: 'Write the note first',
  });
export type NewActivity = z.infer<typeof newActivitySchema>;

export const leadActivitySchema = z.object({
  id: idSchema,
  leadId: idSchema,
  type: z.enum([
    ...CONTACT_WAYS,
    'note',
    'created',
    'status',
    'inquiry',
    'assigned',
    'erased',
  ]),
  /** A note, a further inquiry, a new lead's source or an assignee's name. */
  text: z.string(),
  fromStatus: leadStatusSchema.nullable(),
  toStatus: leadStatusSchema.nullable(),
  /** Null for what the buyer did. */
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
  at: timestampSchema,
});
export type LeadActivity = z.infer<typeof leadActivitySchema>;
