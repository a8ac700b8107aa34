import type { GymState, ReportDraft, Team } from '../../types/models'
import {
    PLACE_ERROR,
    type PlaceValues,
    type ReportParser,
    parseCp,
} from './report-fields'
import { GYM_SLOT_COUNT } from '../../domain/gyms'
import type { Species } from '../../types/species'
import { findSpecies } from '../../domain/species'
import { formatCount } from '../format'
import { hasErrors } from './resolver'

export interface DefenderValues {
    species: Species
    cp: string
}

interface GymValues {
    team: Team | null
    openSlots: number | null
    defenders: DefenderValues[]
}

export type GymFormValues = PlaceValues & GymValues

export const GYM_FORM_DEFAULTS: GymValues = {
    team: null,
    openSlots: null,
    defenders: [],
}

export const getGymFormValues = ({
    team,
    openSlots,
    defenders,
}: GymState): GymValues => ({
    team,
    openSlots: team === 'none' ? null : openSlots,
    defenders: defenders.flatMap(({ speciesId, form, cp }) => {
        const species = findSpecies(speciesId, form)
        return species ? { species, cp: String(cp ?? '') } : []
    }),
})

const findSlotError = (
    openSlots: number | null,
    defenderCount: number,
): string | undefined => {
    if (openSlots === null) return 'Choose how many slots are open.'
    return openSlots + defenderCount > GYM_SLOT_COUNT
        ? `A gym has ${GYM_SLOT_COUNT} slots. With ${formatCount(defenderCount, 'defender')}, at most ${GYM_SLOT_COUNT - defenderCount} can be open.`
        : undefined
}

/** A gym without a team is empty, whatever the hidden fields hold. */
export const parseGymForm: ReportParser<
    GymFormValues,
    ReportDraft<'gym'>
> = values => {
    const { place, team } = values
    const { openSlots, defenders } =
        team === 'none' ? { openSlots: GYM_SLOT_COUNT, defenders: [] } : values
    const errors = {
        place: place ? undefined : PLACE_ERROR,
        team: team ? undefined : 'Choose the team that holds the gym.',
        openSlots: findSlotError(openSlots, defenders.length),
        defenders: defenders.map(({ cp }) => parseCp(cp).error).find(Boolean),
    }
    if (!place || !team || openSlots === null || hasErrors(errors))
        return { errors }
    return {
        output: {
            type: 'gym',
            placeId: place.id,
            team,
            openSlots,
            defenders: defenders.map(({ species, cp }) => ({
                speciesId: species.id,
                form: species.form,
                cp: parseCp(cp).cp,
            })),
        },
    }
}
