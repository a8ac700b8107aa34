import type { components } from './api'

type Schemas = components['schemas']

export type Coordinate = Schemas['Coordinate']
export type Place = Schemas['Place']
export type PlaceKind = Schemas['PlaceKind']
export type PlaceInput = Schemas['PlaceInput']
export type PlacePatch = Schemas['PlacePatch']
export type PlaceSuggestion = Schemas['PlaceSuggestion']
export type PlaceDetails = Schemas['PlaceDetails']

export type Spawn = Schemas['Spawn']
export type Raid = Schemas['Raid']
export type Quest = Schemas['Quest']
export type Invasion = Schemas['Invasion']
export type Lure = Schemas['Lure']
export type GymState = Schemas['Gym']
export type Weather = Schemas['Weather']
export type LiveReport = Schemas['LiveReport']
export type Defender = Schemas['Defender']

export type ReportType = Schemas['ReportType']
export type RaidTier = Schemas['RaidTier']
export type RewardType = Schemas['RewardType']
export type InvasionKind = Schemas['InvasionKind']
export type LureKind = Schemas['LureKind']
export type Team = Schemas['Team']
export type WeatherCondition = Schemas['WeatherCondition']

export type ReportInput = Schemas['ReportInput']
/** A report's request fields without the client-generated id. */
export type ReportDraft<Type extends ReportType = ReportType> = {
    [Key in Type]: Omit<Extract<ReportInput, { type: Key }>, 'id'>
}[Type]
export type OwnReport = Schemas['OwnReport']
export type OwnReportPage = Schemas['OwnReportPage']
export type SavedReport = Schemas['SavedReport']
export type MapUpdate = Schemas['MapUpdate']
export type MapUpdateResponse = Schemas['MapUpdateResponse']
export type ScanResult = Schemas['ScanResult']
export type Profile = Schemas['Profile']
export type ErrorCode = Schemas['ErrorCode']
export type ErrorResponse = Schemas['ErrorResponse']

export type FlagInput = Schemas['FlagInput']
export type FlagResult = Schemas['FlagResult']
export type ConfirmationInput = Schemas['ConfirmationInput']
export type QueueEntry = Schemas['QueueEntry']
export type ReportQueueEntry = Schemas['ReportQueueEntry']
export type PlaceQueueEntry = Schemas['PlaceQueueEntry']
export type QueuePage = Schemas['QueuePage']
export type Watch = Schemas['Watch']
export type Alert = Schemas['Alert']
