import { MAX_RADIUS_M, MIN_RADIUS_M } from '@attendance/domain/zones';
import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';

export const MAX_ZONES = 200;

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const zoneDetails = pointSchema.extend({
  name: field.line(80),
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
});

export const zoneSchema = zoneDetails.extend({ id: field.id, revision: field.revision });

export type Zone = z.output<typeof zoneSchema>;

export const zonesRoutes = defineRoutes({
  listZones: {
    method: 'GET',
    path: '/zones',
    summary: 'The work zones in use',
    access: 'company.read',
    reply: listOf(zoneSchema).extend({ mapStyleUrl: z.string() }),
  },
  createZone: {
    method: 'POST',
    path: '/zones',
    summary: 'Add a work zone',
    access: 'company.manage',
    light: true,
    audit: 'zone.added',
    once: 'create',
    body: zoneDetails,
    reply: zoneSchema,
    refusals: ['too_many_zones'],
  },
  updateZone: {
    method: 'PATCH',
    path: '/zones/:id',
    summary: 'Rename, move or resize a zone',
    access: 'company.manage',
    light: true,
    audit: 'zone.changed',
    once: 'change',
    revises: 'the zone',
    params: idParams,
    body: zoneDetails.partial(),
    reply: zoneSchema,
  },
  archiveZone: {
    method: 'DELETE',
    path: '/zones/:id',
    summary: 'Take a zone out of use; past shifts keep its name',
    access: 'company.manage',
    audit: 'zone.removed',
    once: 'change',
    revises: 'the zone',
    params: idParams,
  },
});
