import { z } from 'zod'

import { sampleSchema } from './sample'

export const PACK_MOTIFS = [
  'pads',
  'rings',
  'slides',
  'tape',
  'keys',
  'ramp',
  'bolts',
  'stars',
  'waves',
  'chevrons',
] as const
export type PackMotif = (typeof PACK_MOTIFS)[number]

const packSummarySchema = z.object({
  /** Also the name of the pack's directory. */
  id: z.string().regex(/^[a-z0-9][a-z0-9-]*$/),
  title: z.string().min(1),
  description: z.string(),
  // A server can offer a motif that was added after this release.
  artwork: z.object({ motif: z.enum(PACK_MOTIFS).catch('waves'), hue: z.number().min(0).max(360) }),
})
export type PackSummary = z.infer<typeof packSummarySchema>

export const packSampleSchema = sampleSchema
  .pick({
    id: true,
    name: true,
    category: true,
    role: true,
    durationMs: true,
    originalBpm: true,
    rootNote: true,
    key: true,
  })
  .extend({ fileName: z.string().regex(/^[a-z0-9][a-z0-9-]*\.wav$/) })
export type PackSample = z.infer<typeof packSampleSchema>

/** A pack archive is a flat, uncompressed zip of this manifest and each sample's WAV and peaks files. */
export const PACK_MANIFEST_FILE_NAME = 'pack.json'
export const packManifestSchema = packSummarySchema.extend({
  formatVersion: z.literal(1),
  samples: z.array(packSampleSchema),
})
export type PackManifest = z.infer<typeof packManifestSchema>

/** Lists the packs inside the app. Their files are at `<pack id>/<fileName>` beside it. */
export const BUNDLED_CATALOG_FILE_NAME = 'catalog.json'
export const bundledCatalogSchema = z.array(packManifestSchema)

/** A copy of the server's index beside the catalog, for a first launch without a network. */
export const BUNDLED_PACK_INDEX_FILE_NAME = 'pack-index.json'

/** The response of `GET /packs`. */
export const packIndexSchema = z.array(
  packSummarySchema.extend({
    sampleCount: z.number().int().positive(),
    sizeBytes: z.number().int().positive(),
    remoteKey: z.string().min(1),
  }),
)
export type PackIndexEntry = z.infer<typeof packIndexSchema>[number]
