import { buildAddonIfStale } from '../dev/host/buildAddon'

void buildAddonIfStale()
