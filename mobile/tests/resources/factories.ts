import type { OfflineResourcesRead, ResourceRead } from '../../src/api/generated/types.gen'

export function buildResource(overrides: Partial<ResourceRead> = {}): ResourceRead {
  return {
    id: 'resource-1',
    folder: 'Procedures',
    title: 'Evacuation',
    kind: 'sop',
    isPinned: false,
    version: 1,
    updatedAt: '2020-01-05T09:00:00-06:00',
    updatedBy: { id: 'membership-of-dana', name: 'Dana Whitlock', photoUrl: null },
    training: { state: 'untrained', version: null, trainedAt: null },
    body: 'Use the north doors.',
    url: null,
    file: null,
    canEdit: false,
    ...overrides,
  }
}

export function buildPdf(mediaId: string): ResourceRead {
  const file = { mediaId, url: `/media/${mediaId}`, contentType: 'application/pdf', byteCount: 9 }
  return buildResource({ kind: 'pdf', body: null, file })
}

export function buildLibrary(...resources: ResourceRead[]): OfflineResourcesRead {
  return { resources, files: [] }
}
