import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Sheet } from '@/components/Sheet'
import { usePacks } from '@/core/packs/usePacks'
import { isPackPlayable } from '@/domain/library/samplePack'
import { packsText } from '@/lang/packs'

import { PackCover } from './PackCover'
import { PackPanel } from './PackPanel'
import { RemovePackDialog } from './RemovePackDialog'

const COVER_SIZE = 132

/** Downloads or removes one pack. */
export function PackSheet({ packId, onClose }: { packId: string; onClose: () => void }): ReactElement {
  const pack = usePacks().find(({ id }) => id === packId)
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  if (pack === undefined) throw new RangeError(`packId "${packId}" is not a known pack`)
  if (isConfirmingRemoval) return <RemovePackDialog pack={pack} onClose={onClose} />
  return (
    <Sheet
      title={pack.title}
      subtitle={isPackPlayable(pack) ? packsText.onDevice : packsText.notOnDevice}
      helpTopicId="packs"
      onClose={onClose}
    >
      <View style={styles.cover}>
        <PackCover pack={pack} size={COVER_SIZE} />
      </View>
      <PackPanel pack={pack} onRemove={() => setIsConfirmingRemoval(true)} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ cover: { alignItems: 'center' } })
