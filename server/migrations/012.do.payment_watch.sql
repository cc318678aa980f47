-- Payments that arrived are now asked about too, in case a chargeback's report is lost.
update payments set next_query_at = paid_at
where status in ('paid', 'held') and paid_at > now() - interval '180 days';

-- A payout's session is now used once, so there is nothing to count.
alter table payouts drop column transfers;
