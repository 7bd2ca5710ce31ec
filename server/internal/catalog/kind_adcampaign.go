package catalog

import (
	"net/url"
	"time"
)

// KindAdCampaign names the kind of an AdCampaign.
const KindAdCampaign = "ad_campaign"

var houseAdFeatures = []string{"dictionary", "writing", "listening", "exams", "teacher"}

func init() {
	register(Kind{
		Name:        KindAdCampaign,
		NewItem:     func() Item { return &AdCampaign{} },
		FilePattern: "ads.json",
		ParseFile:   parseArray,
		Collection:  "ads",
		IDField:     "titleEn",
		Choices:     map[string][]string{"feature": houseAdFeatures},
	})
}

// AdCampaign is a sponsor's ad, which opens LinkURL, or a house ad, which opens Feature.
// ImageURL is relative to the content directory.
type AdCampaign struct {
	ID          string     `json:"id"`
	IsHouseAd   bool       `json:"isHouseAd"`
	SponsorName string     `json:"sponsorName"`
	TitleEn     string     `json:"titleEn"`
	TitleBn     string     `json:"titleBn"`
	BodyEn      string     `json:"bodyEn"`
	BodyBn      string     `json:"bodyBn"`
	ActionEn    string     `json:"actionEn"`
	ActionBn    string     `json:"actionBn"`
	ImageURL    *string    `json:"imageUrl" media:"image"`
	LinkURL     *string    `json:"linkUrl"`
	Feature     *string    `json:"feature"`
	StartsAt    *time.Time `json:"startsAt"`
	EndsAt      *time.Time `json:"endsAt"`
	Weight      int        `json:"weight"`
}

// Locate implements Item.
func (campaign AdCampaign) Locate() Location {
	return Location{ID: campaign.ID, ChunkID: "ads"}
}

// Summarize implements Item.
func (campaign AdCampaign) Summarize() Summary {
	return Summary{Title: campaign.TitleEn, Subtitle: campaign.TitleBn, Category: campaign.SponsorName}
}

// DeriveFields implements Item.
func (campaign *AdCampaign) DeriveFields(publishedID string) (err error) {
	campaign.ID, err = deriveID(publishedID, "", campaign.SponsorName+" "+campaign.TitleEn)
	return err
}

// Validate returns the campaign's problems.
func (campaign AdCampaign) Validate() []Problem {
	c := newChecker()
	c.checkID(campaign.ID)
	c.checkText("sponsorName", campaign.SponsorName)
	c.checkEnglish("titleEn", campaign.TitleEn)
	c.checkBangla("titleBn", campaign.TitleBn)
	c.checkEnglish("bodyEn", campaign.BodyEn)
	c.checkBangla("bodyBn", campaign.BodyBn)
	c.checkEnglish("actionEn", campaign.ActionEn)
	c.checkBangla("actionBn", campaign.ActionBn)
	c.checkRange("weight", "weight", campaign.Weight, 1, 100)
	if campaign.IsHouseAd || campaign.Feature != nil {
		c.checkEnum("feature", readOptionalText(campaign.Feature), houseAdFeatures)
	}
	if !campaign.IsHouseAd || campaign.LinkURL != nil {
		linkURL := readOptionalText(campaign.LinkURL)
		if link, err := url.Parse(linkURL); err != nil || link.Scheme != "https" || link.Host == "" {
			c.addProblem("linkUrl", "%q is not an https URL", linkURL)
		}
	}
	if campaign.StartsAt != nil && campaign.EndsAt != nil && !campaign.EndsAt.After(*campaign.StartsAt) {
		c.addProblem("endsAt", "must be later than the start")
	}
	return *c.problems
}

func readOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
