"""The complete schema, for Alembic. Importing a models module registers its tables."""

import gilmoa.auth.models
import gilmoa.community.models
import gilmoa.console.models
import gilmoa.events.models
import gilmoa.invites.models
import gilmoa.ledger.models
import gilmoa.notifications.models
import gilmoa.quiz.models
import gilmoa.rewards.models
import gilmoa.support.models
import gilmoa.traffic.models
import gilmoa.transit.models
import gilmoa.trips.models
import gilmoa.users.models
from gilmoa.database import Base

metadata = Base.metadata
