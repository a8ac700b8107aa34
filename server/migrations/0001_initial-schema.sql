-- Up Migration

CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

-- Haversine distance in meters. The planner inlines it.
CREATE FUNCTION calculate_distance_m(lat1 float8, lon1 float8, lat2 float8, lon2 float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371008.8::float8 * asin(sqrt(least(1,
    sin(radians(lat2 - lat1) / 2) ^ 2
    + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ^ 2)));

CREATE TABLE devices (
    -- The public device code.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- SHA-256 of the X-Device-Id header.
    credential_hash bytea NOT NULL UNIQUE,
    role text NOT NULL DEFAULT 'player' CHECK (role IN ('player', 'moderator')),
    trust smallint NOT NULL CHECK (trust BETWEEN 0 AND 100),
    is_blocked boolean NOT NULL DEFAULT false,
    push_token text CHECK (length(push_token) <= 512),
    created_at timestamptz NOT NULL
);

-- Unlogged: a crash only resets cooldowns of at most 30 seconds.
CREATE UNLOGGED TABLE scan_cooldowns (
    device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    next_scan_at timestamptz NOT NULL
) WITH (fillfactor = 50);

-- One row per accepted report, place suggestion or flag. It backs the hourly limits and the
-- idempotency of client-generated ids, so it outlives a deleted report.
CREATE TABLE submissions (
    id uuid PRIMARY KEY,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('report', 'flag')),
    -- The report or place that the submission created, updated or flagged.
    target_id uuid NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON submissions (device_id, kind, created_at);
CREATE INDEX ON submissions (created_at);

CREATE TABLE places (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('stop', 'gym', 'portal', 'powerSpot')),
    name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
    lat latitude NOT NULL,
    lon longitude NOT NULL,
    -- Not null for an event-only stop.
    event_ends timestamptz CHECK (event_ends IS NULL OR kind = 'stop'),
    -- Not null while a suggested or flagged place is in the moderation queue.
    queued_at timestamptz,
    updated_by uuid REFERENCES devices ON DELETE SET NULL,
    -- The Place schema as JSON text, which scans concatenate without parsing.
    body text NOT NULL
);
-- Covers scans, which then read about 15 adjacent index pages instead of one table page per place.
CREATE INDEX places_location_idx ON places USING gist (point(lon, lat))
    INCLUDE (lat, lon, event_ends, body);
CREATE INDEX ON places (queued_at, id) WHERE queued_at IS NOT NULL;
CREATE INDEX ON places (updated_by) WHERE updated_by IS NOT NULL;

CREATE TABLE reports (
    id uuid PRIMARY KEY,
    type text NOT NULL
        CHECK (type IN ('spawn', 'raid', 'quest', 'invasion', 'lure', 'gym', 'weather')),
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    place_id uuid REFERENCES places ON DELETE CASCADE,
    lat latitude NOT NULL,
    lon longitude NOT NULL,
    -- Shared by reports that can merge with or cover one another; also the advisory lock key.
    scope_key text NOT NULL,
    -- Shared by the reports of one merged spawn; unique for every other report.
    merge_id uuid NOT NULL,
    -- The type-specific request fields and the fields derived from them.
    input jsonb NOT NULL,
    derived jsonb NOT NULL,
    reported_at timestamptz NOT NULL,
    end_at timestamptz NOT NULL,
    -- Orders reports with equal reported_at.
    sequence_number bigserial NOT NULL,
    is_hidden boolean NOT NULL DEFAULT false,
    -- Not null while the report is in the moderation queue.
    queued_at timestamptz,
    -- Number of moderator decisions; detects a decision made from a stale queue entry.
    revision integer NOT NULL DEFAULT 0,
    -- The change applied to the reporter's trust; null until the report is credited or hidden.
    trust_delta smallint CHECK (trust_delta BETWEEN -10 AND 1),
    CHECK ((place_id IS NULL) = (type IN ('spawn', 'weather'))),
    CHECK (input ->> 'type' = type),
    CHECK (num_nonnulls(input -> 'ivAtk', input -> 'ivDef', input -> 'ivSta') IN (0, 3)),
    CHECK ((input -> 'ivAtk')::int BETWEEN 0 AND 15),
    CHECK ((input -> 'ivDef')::int BETWEEN 0 AND 15),
    CHECK ((input -> 'ivSta')::int BETWEEN 0 AND 15),
    CHECK ((input -> 'level')::numeric BETWEEN 1 AND 50),
    CHECK ((input -> 'openSlots')::int + jsonb_array_length(input -> 'defenders') <= 6)
);
CREATE INDEX ON reports (device_id, reported_at);
CREATE INDEX ON reports (scope_key, reported_at, end_at);
CREATE INDEX ON reports (merge_id);
CREATE INDEX ON reports (place_id) WHERE place_id IS NOT NULL;
CREATE INDEX ON reports (end_at);
CREATE INDEX reports_uncredited_idx ON reports (end_at)
    WHERE trust_delta IS NULL AND queued_at IS NULL;
CREATE INDEX ON reports (queued_at, id) WHERE queued_at IS NOT NULL;
CREATE INDEX reports_hidden_idx ON reports (reported_at, id) WHERE is_hidden AND queued_at IS NULL;

-- The read model of scans: one row per object on the map, rebuilt from reports on every write.
CREATE TABLE live_objects (
    id uuid PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
    type text NOT NULL,
    group_key text NOT NULL,
    lat latitude NOT NULL,
    lon longitude NOT NULL,
    -- The devices whose reports the object shows; the first one is its reporter.
    device_ids uuid[] NOT NULL,
    -- A copy of devices.trust. Looking it up per object was over a third of a scan's CPU time.
    reporter_trust smallint NOT NULL,
    -- Later than the report time while a newer report at the same place covers the object.
    visible_from timestamptz NOT NULL,
    visible_until timestamptz NOT NULL,
    -- The object's JSON members without braces, reporterTrust and isOwn.
    body text NOT NULL
);
CREATE INDEX live_objects_location_idx ON live_objects USING gist (point(lon, lat))
    WHERE type <> 'weather';
CREATE INDEX live_weather_location_idx ON live_objects USING gist (point(lon, lat))
    WHERE type = 'weather';
CREATE INDEX ON live_objects (group_key);
CREATE INDEX ON live_objects (visible_until);
CREATE INDEX live_objects_reporter_idx ON live_objects ((device_ids[1]));

CREATE FUNCTION copy_reporter_trust() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE live_objects SET reporter_trust = NEW.trust WHERE device_ids[1] = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER copy_reporter_trust AFTER UPDATE OF trust ON devices
    FOR EACH ROW WHEN (OLD.trust <> NEW.trust) EXECUTE FUNCTION copy_reporter_trust();

CREATE TABLE flags (
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    reason text NOT NULL CHECK (length(reason) BETWEEN 1 AND 200),
    is_dismissed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (report_id, device_id)
);
CREATE INDEX ON flags (device_id);

-- A moderator's decision on the place, or an edit of it, deletes its flags.
CREATE TABLE place_flags (
    place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    reason text NOT NULL CHECK (length(reason) BETWEEN 1 AND 200),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (place_id, device_id)
);
CREATE INDEX ON place_flags (device_id);

CREATE TABLE confirmations (
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    is_present boolean NOT NULL,
    PRIMARY KEY (report_id, device_id)
);
CREATE INDEX ON confirmations (device_id);

CREATE TABLE watches (
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    list_index smallint NOT NULL CHECK (list_index BETWEEN 0 AND 99),
    kind text NOT NULL CHECK (kind IN ('species', 'raidTier')),
    value text NOT NULL,
    min_iv_percent smallint CHECK (min_iv_percent BETWEEN 0 AND 100),
    points jsonb NOT NULL,
    -- The points as (lon, lat), with longitudes unwrapped across the antimeridian.
    area polygon NOT NULL,
    PRIMARY KEY (device_id, list_index)
);
CREATE INDEX ON watches (kind, value);
CREATE INDEX ON watches USING gist (area);

CREATE TABLE alerts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    UNIQUE (report_id, device_id)
);
CREATE INDEX ON alerts (device_id, created_at);
