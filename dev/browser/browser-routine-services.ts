import { createCatalogClient } from '@/api/catalog/catalog-client';
import { createFakeRoutineServices, type FakeRoutineServices } from '../stand-ins/fake-routine-services';

export function createBrowserRoutineServices(catalogUrl: string): FakeRoutineServices {
  return { ...createFakeRoutineServices(), catalogClient: createCatalogClient(catalogUrl) };
}
