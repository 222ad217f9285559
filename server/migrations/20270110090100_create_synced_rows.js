// In each table, edit_times holds the edit times of src/sync/mergeWrite.js, and
// changed_at is the server timestamp that pulls page by.
// Devices choose ids, so every key includes user_id.
export const up = knex =>
  knex.raw(`
    CREATE TABLE packets (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      name text NOT NULL,
      variety text,
      type text NOT NULL,
      brand text,
      sow_indoor_months jsonb NOT NULL,
      sow_outdoor_months jsonb NOT NULL,
      harvest_months jsonb NOT NULL,
      frost_windows jsonb NOT NULL,
      depth_mm integer,
      plant_spacing_mm integer,
      row_spacing_mm integer,
      germ_temp_min_c double precision,
      germ_temp_max_c double precision,
      days_to_germinate integer,
      best_before date,
      packed_year integer,
      germination_rate_percent double precision,
      germination_test_date date,
      quantity_note text,
      storage_location text,
      status text NOT NULL,
      notes text,
      front_photo_key text,
      back_photo_key text,
      raw_scan_text text,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL,
      edit_times json NOT NULL,
      changed_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, id)
    );
    CREATE INDEX ON packets (user_id, changed_at);

    CREATE TABLE plans (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      packet_id uuid NOT NULL,
      date date NOT NULL,
      method text NOT NULL,
      quantity text,
      note text,
      status text NOT NULL,
      series_id uuid,
      updated_at timestamptz(3) NOT NULL,
      edit_times json NOT NULL,
      changed_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, id),
      FOREIGN KEY (user_id, packet_id) REFERENCES packets ON DELETE CASCADE
    );
    CREATE INDEX ON plans (user_id, changed_at);
    CREATE INDEX ON plans (user_id, packet_id);

    CREATE TABLE settings (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      units text NOT NULL,
      reminder_time text NOT NULL,
      timezone text NOT NULL,
      last_frost_date text,
      first_frost_date text,
      updated_at timestamptz(3) NOT NULL,
      edit_times json NOT NULL,
      changed_at timestamptz(3) NOT NULL
    );

    CREATE TABLE tombstones (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      type text NOT NULL,
      changed_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, id, type)
    );
    CREATE INDEX ON tombstones (user_id, changed_at);
  `);

export const down = knex =>
  knex.raw('DROP TABLE tombstones, settings, plans, packets');
