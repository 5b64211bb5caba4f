-- A database as of migration 0002, dumped after one install opened a chart and synced a report. Never edit it.
CREATE TABLE public.chart_images (
    demo boolean NOT NULL,
    chart_id text NOT NULL,
    issue_time timestamp with time zone NOT NULL,
    size text NOT NULL,
    revision text NOT NULL,
    published_at timestamp with time zone NOT NULL,
    bytes bytea NOT NULL
);
ALTER TABLE ONLY public.chart_images ALTER COLUMN bytes SET STORAGE EXTERNAL;
CREATE TABLE public.migrations (
    name text NOT NULL
);
CREATE TABLE public.report_files (
    space uuid NOT NULL,
    report text NOT NULL,
    name text NOT NULL,
    size integer NOT NULL,
    loose_since timestamp with time zone DEFAULT now(),
    bytes bytea NOT NULL
);
ALTER TABLE ONLY public.report_files ALTER COLUMN bytes SET STORAGE EXTERNAL;
CREATE TABLE public.reports (
    space uuid NOT NULL,
    id text NOT NULL,
    "position" integer NOT NULL,
    deleted boolean NOT NULL,
    change text NOT NULL
);
CREATE TABLE public.secrets (
    name text NOT NULL,
    value bytea NOT NULL
);
CREATE TABLE public.sync_history (
    space uuid NOT NULL,
    "position" integer NOT NULL,
    tag text NOT NULL
);
CREATE TABLE public.sync_members (
    space uuid NOT NULL,
    install text NOT NULL,
    joined_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.sync_spaces (
    id uuid NOT NULL,
    key_hash bytea NOT NULL,
    "position" integer DEFAULT 0 NOT NULL
);
INSERT INTO public.chart_images VALUES (true, 'fbjp', '2026-03-10 06:20:00+00', 'full', '96ec95c02615ec3d', '2026-03-10 06:20:00+00', '\x89504e470d0a1a0a0000000d4948445200000008000000080803000000f3d14eb900000003504c5445ff000019e209370000000c49444154789c6360a00e0000004800012eb83c7e0000000049454e44ae426082');
INSERT INTO public.chart_images VALUES (true, 'fbjp', '2026-03-10 06:20:00+00', 'thumb', '96ec95c02615ec3d', '2026-03-10 06:20:00+00', '\x524946463800000057454250565038202c0000009001009d012a0800080003c06025a00274ba00039800feebde2fa146ca26bc7ff5067fe419ff9067ec700000');
INSERT INTO public.migrations VALUES ('0001_charts.sql');
INSERT INTO public.migrations VALUES ('0002_sync.sql');
INSERT INTO public.report_files VALUES ('a70f92a4-fe38-4af9-8a57-a898d8ceefad', '7b0c5a52-3f0e-4c57-9d53-1f6a2f8f4a10', 'base/1e1da680f6ba464e1fc93a7375cf1dc5', 105, NULL, '\x89504e470d0a1a0a0000000d4948445200000008000000080803000000f3d14eb900000003504c5445ff000019e209370000000970485973000003e8000003e801b57b526b0000000c4944415408996360a00e0000004800017ba511c80000000049454e44ae426082');
INSERT INTO public.report_files VALUES ('a70f92a4-fe38-4af9-8a57-a898d8ceefad', '7b0c5a52-3f0e-4c57-9d53-1f6a2f8f4a10', 'render/1e1da680f6ba464e1fc93a7375cf1dc5', 105, NULL, '\x89504e470d0a1a0a0000000d4948445200000008000000080803000000f3d14eb900000003504c5445ff000019e209370000000970485973000003e8000003e801b57b526b0000000c4944415408996360a00e0000004800017ba511c80000000049454e44ae426082');
INSERT INTO public.report_files VALUES ('a70f92a4-fe38-4af9-8a57-a898d8ceefad', '7b0c5a52-3f0e-4c57-9d53-1f6a2f8f4a10', 'strokes/089dc4ad68540936c8b263b7e09344df', 63, NULL, '\x5b7b22636f6c6f72223a22726564222c227769647468223a322c22746f6f6c223a2270656e222c22706f696e7473223a5b5b302e32352c302e37355d5d7d5d');
INSERT INTO public.report_files VALUES ('a70f92a4-fe38-4af9-8a57-a898d8ceefad', '7b0c5a52-3f0e-4c57-9d53-1f6a2f8f4a10', 'thumb/1e1da680f6ba464e1fc93a7375cf1dc5', 105, NULL, '\x89504e470d0a1a0a0000000d4948445200000008000000080803000000f3d14eb900000003504c5445ff000019e209370000000970485973000003e8000003e801b57b526b0000000c4944415408996360a00e0000004800017ba511c80000000049454e44ae426082');
INSERT INTO public.reports VALUES ('a70f92a4-fe38-4af9-8a57-a898d8ceefad', '7b0c5a52-3f0e-4c57-9d53-1f6a2f8f4a10', 1, false, '{"revision":"00000000000000a1","ancestors":[],"content":{"id":"7b0c5a52-3f0e-4c57-9d53-1f6a2f8f4a10","title":"寒冷前線","note":"","chartDefId":"fbjp","issueTimeUtc":"2026-03-10T06:20:00.000Z","overlayChartDefId":null,"overlayOpacity":50,"overlaySwapped":false,"base":{"issue":{"issueTimeUtc":"2026-03-10T06:20:00.000Z","publishedAt":"2026-03-10T06:20:00.000Z","revision":"96ec95c02615ec3d"},"width":8,"height":8},"layer":null,"demo":true,"createdAt":"2026-03-10T07:00:00.000Z","updatedAt":"2026-03-10T07:00:00.000Z"},"files":{"strokes":"089dc4ad68540936c8b263b7e09344df","render":"1e1da680f6ba464e1fc93a7375cf1dc5","thumb":"1e1da680f6ba464e1fc93a7375cf1dc5","base":"1e1da680f6ba464e1fc93a7375cf1dc5"}}');
INSERT INTO public.secrets VALUES ('install-tokens', '\x8dec0618386f28a8b900eb56a2602169de8a506bc946a57d4c5eae854d4a0a36');
INSERT INTO public.sync_history VALUES ('a70f92a4-fe38-4af9-8a57-a898d8ceefad', 1, 'adc45903b6568a84');
INSERT INTO public.sync_members VALUES ('a70f92a4-fe38-4af9-8a57-a898d8ceefad', '337de397-4543-4228-bb94-1d851e4fbfe4', '2027-01-06 07:18:20.230194+00');
INSERT INTO public.sync_spaces VALUES ('a70f92a4-fe38-4af9-8a57-a898d8ceefad', '\x29ccd886d929fe050396086d70689724e32c8f9ace972d0f1419883adc9e0ee2', 1);
ALTER TABLE ONLY public.chart_images
    ADD CONSTRAINT chart_images_pkey PRIMARY KEY (demo, chart_id, issue_time, size);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.report_files
    ADD CONSTRAINT report_files_pkey PRIMARY KEY (space, report, name);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (space, id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_space_position_key UNIQUE (space, "position");
ALTER TABLE ONLY public.secrets
    ADD CONSTRAINT secrets_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.sync_history
    ADD CONSTRAINT sync_history_pkey PRIMARY KEY (space, "position");
ALTER TABLE ONLY public.sync_members
    ADD CONSTRAINT sync_members_pkey PRIMARY KEY (space, install);
ALTER TABLE ONLY public.sync_spaces
    ADD CONSTRAINT sync_spaces_key_hash_key UNIQUE (key_hash);
ALTER TABLE ONLY public.sync_spaces
    ADD CONSTRAINT sync_spaces_pkey PRIMARY KEY (id);
CREATE INDEX report_files_loose ON public.report_files USING btree (space) WHERE (loose_since IS NOT NULL);
ALTER TABLE ONLY public.report_files
    ADD CONSTRAINT report_files_space_fkey FOREIGN KEY (space) REFERENCES public.sync_spaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_space_fkey FOREIGN KEY (space) REFERENCES public.sync_spaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_history
    ADD CONSTRAINT sync_history_space_fkey FOREIGN KEY (space) REFERENCES public.sync_spaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_members
    ADD CONSTRAINT sync_members_space_fkey FOREIGN KEY (space) REFERENCES public.sync_spaces(id) ON DELETE CASCADE;
